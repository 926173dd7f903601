<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg at 96 dp, centred on the splash screen's 288 dp icon canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="48" android:translateY="48">
        <path android:pathData="M12,0 h24 a12,12 0 0 1 12,12 v24 a12,12 0 0 1 -12,12 h-24 a12,12 0 0 1 -12,-12 v-24 a12,12 0 0 1 12,-12 z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:endColor="@color/accent_gradient_end"
                    android:endX="0"
                    android:endY="48"
                    android:startColor="@color/accent"
                    android:startX="0"
                    android:startY="0"
                    android:type="linear" />
            </aapt:attr>
        </path>
        <path
            android:fillColor="#000000"
            android:pathData="M12,9 h24 a3,3 0 0 1 3,3 v13 a3,3 0 0 1 -3,3 h-24 a3,3 0 0 1 -3,-3 v-13 a3,3 0 0 1 3,-3 z" />
        <path
            android:pathData="M15,17 v3 M19.5,14.5 v8 M24,13 v11 M28.5,15.5 v6 M33,17.5 v2"
            android:strokeColor="#FF7640"
            android:strokeLineCap="round"
            android:strokeWidth="2.4" />
        <group android:pivotX="9" android:pivotY="29.5" android:rotation="12">
            <path
                android:fillColor="#000000"
                android:pathData="M11,29.5 h26 a2,2 0 0 1 2,2 v1 a2,2 0 0 1 -2,2 h-26 a2,2 0 0 1 -2,-2 v-1 a2,2 0 0 1 2,-2 z" />
        </group>
    </group>
</vector>
