<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <!-- Centres the 48-unit mark inside the 66 dp safe zone of an adaptive icon. -->
    <group android:translateX="14" android:translateY="14">
        <path
            android:pathData="M10.5,21.5 L24,10.5 L37.5,21.5 M16,24 V37.5 M32,24 V37.5 M16,30 H32"
            android:strokeColor="#0F2A44"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.2" />
    </group>
</vector>
