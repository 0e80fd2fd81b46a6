<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <group android:translateX="58" android:translateY="60">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M50,2 L91,14 V49 C91,72 74,88 50,98 C26,88 9,72 9,49 V14 Z M26,50 L43,67 L75,35 L67,27 L43,51 L34,42 Z" />
    </group>
</vector>
