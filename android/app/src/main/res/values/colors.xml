<resources>
    <color name="brand">#0F3D24</color>
    <color name="accent">#1B6E33</color>
    <color name="bootsplash_background">#0f3d24</color>
</resources>
