<resources>
    <string name="app_name">Stackhand</string>
</resources>
