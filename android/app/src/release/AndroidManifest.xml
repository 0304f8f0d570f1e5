<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Student data stays on the device. Billing uses the Play Store app's network access. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
