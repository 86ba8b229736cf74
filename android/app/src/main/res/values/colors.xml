<!-- These values, and those in values-night, equal the tokens in app/theme/colors.ts. -->
<resources>
    <color name="accent">#1F63DB</color>
    <color name="accent_fill">#1F63DB</color>
    <color name="page">#F2F2F6</color>
</resources>
