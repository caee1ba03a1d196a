<resources>
    <string name="app_name">Hirfa</string>
</resources>
