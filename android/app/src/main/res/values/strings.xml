<resources>
    <string name="app_name">Fixfolio</string>
</resources>
