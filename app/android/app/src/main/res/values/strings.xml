<resources>
    <string name="app_name">Workplace</string>
</resources>
