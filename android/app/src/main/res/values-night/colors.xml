<resources>
    <color name="accent">#7BDB8D</color>
</resources>
