<resources>
    <string name="app_name">Seamlane</string>
</resources>
