<resources>
    <color name="accent">#10B981</color>
    <color name="page">#0F172A</color>
</resources>
