<resources>
    <color name="action">#4cc782</color>
    <color name="ground">#121212</color>
</resources>
