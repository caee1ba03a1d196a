<resources>
    <color name="background">#0B1622</color>
    <color name="bootsplash_background">#12304D</color>
    <color name="primary">#A9CDF2</color>
</resources>
