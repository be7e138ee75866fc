<resources>
    <color name="brand">#0066B2</color>
    <color name="page">#E2E9F2</color>
</resources>
