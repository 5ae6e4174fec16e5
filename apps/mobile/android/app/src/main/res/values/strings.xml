<resources>
    <string name="app_name">Conference</string>
</resources>
