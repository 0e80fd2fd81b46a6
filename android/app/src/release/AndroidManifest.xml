<!-- Takes out what only the local PushGateway of debug builds needs. Delete this file if you hand in
     a PushGateway of your own that needs any of it. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <uses-permission android:name="android.permission.ACCESS_NOTIFICATION_POLICY" tools:node="remove" />
    <uses-permission android:name="android.permission.FOREGROUND_SERVICE" tools:node="remove" />
    <uses-permission android:name="android.permission.POST_NOTIFICATIONS" tools:node="remove" />
    <uses-permission android:name="android.permission.RECEIVE_BOOT_COMPLETED" tools:node="remove" />
    <uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM" tools:node="remove" />
    <uses-permission android:name="android.permission.VIBRATE" tools:node="remove" />
    <uses-permission android:name="android.permission.WAKE_LOCK" tools:node="remove" />

    <application>
        <activity android:name="app.notifee.core.NotificationReceiverActivity" tools:node="remove" />
        <service android:name="app.notifee.core.ReceiverService" tools:node="remove" />
        <service android:name="app.notifee.core.ForegroundService" tools:node="remove" />
        <receiver android:name="app.notifee.core.RebootBroadcastReceiver" tools:node="remove" />
        <receiver android:name="app.notifee.core.AlarmPermissionBroadcastReceiver" tools:node="remove" />
        <receiver android:name="app.notifee.core.NotificationAlarmReceiver" tools:node="remove" />
        <receiver android:name="app.notifee.core.BlockStateBroadcastReceiver" tools:node="remove" />
    </application>
</manifest>
