<resources>
    <color name="accent">#F5A249</color>
    <color name="background">#F5F7FB</color>
    <color name="bootsplash_background">#0F3557</color>
    <color name="primary">#0F3557</color>
</resources>
