<resources>
    <string name="app_name">Hanken</string>
</resources>
