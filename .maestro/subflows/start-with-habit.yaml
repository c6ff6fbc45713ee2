appId: com.daymark.app.dev
---
- launchApp:
    clearState: true
- tapOn: 'Add your first habit'
- tapOn: 'Vaping'
- tapOn: 'Save'
- assertVisible: 'Craving SOS'
