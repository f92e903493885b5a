<resources>
    <color name="window_background">#100D0B</color>
    <color name="accent">#C2410C</color>
</resources>
