<resources>
    <string name="app_name">Balcão</string>
</resources>
