<resources>
    <string name="app_name" translatable="false">Wetside</string>
</resources>
