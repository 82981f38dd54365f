<resources>
    <color name="page">#FFFFFF</color>
    <color name="accent">#006DB8</color>
    <color name="brand">#0099FF</color>
    <color name="brand_deep">#006DB8</color>
</resources>
