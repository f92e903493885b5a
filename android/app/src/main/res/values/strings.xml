<resources>
    <string name="app_name">Wetside</string>
</resources>
