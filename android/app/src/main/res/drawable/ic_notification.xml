<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <group android:translateX="-6" android:translateY="-6">
        <path
            android:pathData="M10.5,21.5 L24,10.5 L37.5,21.5 M16,24 V37.5 M32,24 V37.5 M16,30 H32"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.2" />
    </group>
</vector>
