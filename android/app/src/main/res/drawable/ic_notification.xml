<?xml version="1.0" encoding="utf-8"?>
<!-- The heart of src/assets/icon.svg. Android draws a status bar icon from its alpha alone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="32"
    android:viewportHeight="32">
    <group
        android:translateX="-38"
        android:translateY="-39">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M54,67 C52.6,67 40.5,59 40.5,50.6 C40.5,46.2 43.8,43 47.8,43 C50.5,43 52.8,44.5 54,46.8 C55.2,44.5 57.5,43 60.2,43 C64.2,43 67.5,46.2 67.5,50.6 C67.5,59 55.4,67 54,67 Z" />
    </group>
</vector>
