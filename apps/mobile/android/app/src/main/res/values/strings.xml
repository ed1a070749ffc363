<resources>
    <string name="app_name">Unsaid</string>
</resources>
