<resources>
    <color name="brand">#e06c00</color>
    <color name="action">#00843d</color>
    <color name="ground">#f6f6f6</color>
</resources>
