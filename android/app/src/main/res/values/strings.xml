<resources>
    <string name="app_name">Yamloft</string>
</resources>
