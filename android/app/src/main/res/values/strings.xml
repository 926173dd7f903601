<resources>
    <string name="app_name">Tailslate</string>
</resources>
