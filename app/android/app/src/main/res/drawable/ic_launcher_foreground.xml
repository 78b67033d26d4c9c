<!-- The mark of web/public/icon.svg. Launchers show the middle two thirds. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp"
  android:viewportWidth="144" android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path
          android:pathData="M20,48 a28,28 0 1,0 56,0 a28,28 0 1,0 -56,0 Z M36,47 l10,10 l17,-20"
          android:strokeColor="#ffffff" android:strokeWidth="7"
          android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
