<resources>
    <!-- Names and values match COLORS in src/constants/theme.js. -->
    <color name="background">#0C0A09</color>
    <color name="accent">#FE954A</color>
    <color name="orange">#FF6F02</color>
    <color name="pink">#FF7E85</color>
    <color name="text">#FDF5E6</color>
</resources>
