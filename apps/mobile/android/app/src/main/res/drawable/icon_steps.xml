<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="144" android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path android:pathData="M21,30h18v18h18v18h18" android:strokeColor="#FFFFFF" android:strokeWidth="10"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M62.5,31a6.5,6.5 0,1 0,13 0a6.5,6.5 0,1 0,-13 0" android:fillColor="#A8E4FF" />
    </group>
</vector>
