appId: com.daymark.app.dev
name: A new habit survives a relaunch
---
- runFlow: ../subflows/start-with-habit.yaml
- stopApp
- launchApp
- assertVisible: 'Vaping, Grade F.*'
