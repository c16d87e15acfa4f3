<resources>
    <string name="app_name">半券</string>
</resources>
