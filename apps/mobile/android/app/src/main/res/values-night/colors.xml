<resources>
    <color name="page">#0B0F18</color>
    <color name="accent">#4DB8FF</color>
</resources>
