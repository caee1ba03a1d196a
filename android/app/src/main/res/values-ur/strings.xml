<resources>
    <string name="app_name">حرفہ</string>
</resources>
