<resources>
    <color name="brand_background">#0B211C</color>
    <color name="brand_text">#F4EEDF</color>
    <color name="brand_accent">#F4C84A</color>
    <color name="tint">#15604D</color>
</resources>
