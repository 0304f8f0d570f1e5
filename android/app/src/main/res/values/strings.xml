<resources>
    <string name="app_name">Rallybeat</string>
</resources>
