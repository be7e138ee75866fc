<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Also removes it if a library asks for it, so a release cannot send anything. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
