<resources>
    <string name="app_name">حِرفة</string>
</resources>
