<resources>
    <color name="brand">#047857</color>
    <color name="accent">#047857</color>
    <color name="page">#F9FAFB</color>
</resources>
