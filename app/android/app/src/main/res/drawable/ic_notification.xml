<!-- Named in src/services/device/notifications.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="-12" android:translateY="-12">
        <path
          android:pathData="M20,48 a28,28 0 1,0 56,0 a28,28 0 1,0 -56,0 Z M36,47 l10,10 l17,-20"
          android:strokeColor="#ffffff" android:strokeWidth="7"
          android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
