<resources>
    <string name="app_name">Stepwell</string>
    <string name="health_privacy"><b>How Stepwell uses your health data</b>\n\nStepwell reads your daily steps and your sleep, and writes nothing to Health Connect.\n\nThe totals are stored on your clinic’s server, where you, your doctor and your coach can see them. If you join a challenge, its other members see your total beside a name that you choose. Nothing is sold or used for advertising.\n\nYou can stop the reading, export your data or delete your account in Stepwell’s Settings.</string>
</resources>
