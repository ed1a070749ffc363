<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Scales the 64-unit logo into the adaptive icon's 66 dp safe zone. -->
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="30" android:translateY="29">
        <path android:fillColor="@color/brand_text" android:pathData="M6,30h8v22h36V30h8v30H6Z" />
        <group android:pivotX="33" android:pivotY="24" android:rotation="12">
            <path android:fillColor="@color/brand_accent" android:pathData="M22,6h23v36H22Z" />
        </group>
    </group>
</vector>
