<?xml version="1.0" encoding="utf-8"?>
<!-- The paths are those of src/assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M58.16,30.87 A23.5,23.5 0 0 1 74.71,42.9"
        android:strokeColor="#3B3A98"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
    <path
        android:pathData="M77.28,50.81 A23.5,23.5 0 0 1 70.96,70.27"
        android:strokeColor="#86C5FF"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
    <path
        android:pathData="M64.23,75.16 A23.5,23.5 0 0 1 43.77,75.16"
        android:strokeColor="#17A98B"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
    <path
        android:pathData="M37.04,70.27 A23.5,23.5 0 0 1 30.72,50.81"
        android:strokeColor="#FFA033"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
    <path
        android:pathData="M33.29,42.9 A23.5,23.5 0 0 1 49.84,30.87"
        android:strokeColor="#B0103A"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
    <path
        android:fillColor="#FFD700"
        android:pathData="M54,67 C52.6,67 40.5,59 40.5,50.6 C40.5,46.2 43.8,43 47.8,43 C50.5,43 52.8,44.5 54,46.8 C55.2,44.5 57.5,43 60.2,43 C64.2,43 67.5,46.2 67.5,50.6 C67.5,59 55.4,67 54,67 Z" />
</vector>
