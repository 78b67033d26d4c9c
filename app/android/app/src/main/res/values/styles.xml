<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/ground</item>
        <!-- The text cursor and the time picker. -->
        <item name="colorAccent">@color/action</item>
    </style>
</resources>
