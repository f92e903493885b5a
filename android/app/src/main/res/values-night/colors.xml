<resources>
    <color name="accent">#FBA94C</color>
</resources>
