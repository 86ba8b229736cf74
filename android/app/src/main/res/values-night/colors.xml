<resources>
    <color name="accent">#5A9BFF</color>
    <color name="page">#000000</color>
</resources>
