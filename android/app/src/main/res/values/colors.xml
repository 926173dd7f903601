<resources>
    <color name="accent">#FF6F02</color>
    <color name="accent_gradient_end">#FF7E85</color>
    <color name="dialog_background">#1A1A1A</color>
    <color name="window_background">#000000</color>
</resources>
