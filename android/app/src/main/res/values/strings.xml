<resources>
    <string name="app_name">Launchtally</string>
</resources>
