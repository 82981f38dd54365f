<resources>
    <string name="app_name">Stepwell</string>
</resources>
