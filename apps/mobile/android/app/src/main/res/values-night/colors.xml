<resources>
    <color name="tint">@color/brand_accent</color>
</resources>
