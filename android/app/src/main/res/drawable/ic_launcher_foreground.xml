<?xml version="1.0" encoding="utf-8"?>
<!-- The slate of assets/logo.svg. The waveform is transparent, so the monochrome icon shows it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <group android:translateX="16" android:translateY="16">
        <path
            android:fillColor="#000000"
            android:fillType="evenOdd"
            android:pathData="M12,9 h24 a3,3 0 0 1 3,3 v13 a3,3 0 0 1 -3,3 h-24 a3,3 0 0 1 -3,-3 v-13 a3,3 0 0 1 3,-3 z
                M13.8,17 a1.2,1.2 0 0 1 2.4,0 v3 a1.2,1.2 0 0 1 -2.4,0 z
                M18.3,14.5 a1.2,1.2 0 0 1 2.4,0 v8 a1.2,1.2 0 0 1 -2.4,0 z
                M22.8,13 a1.2,1.2 0 0 1 2.4,0 v11 a1.2,1.2 0 0 1 -2.4,0 z
                M27.3,15.5 a1.2,1.2 0 0 1 2.4,0 v6 a1.2,1.2 0 0 1 -2.4,0 z
                M31.8,17.5 a1.2,1.2 0 0 1 2.4,0 v2 a1.2,1.2 0 0 1 -2.4,0 z" />
        <group android:pivotX="9" android:pivotY="29.5" android:rotation="12">
            <path
                android:fillColor="#000000"
                android:pathData="M11,29.5 h26 a2,2 0 0 1 2,2 v1 a2,2 0 0 1 -2,2 h-26 a2,2 0 0 1 -2,-2 v-1 a2,2 0 0 1 2,-2 z" />
        </group>
    </group>
</vector>
