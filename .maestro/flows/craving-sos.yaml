appId: com.daymark.app.dev
name: An SOS session logs one passed urge
---
- runFlow: ../subflows/start-with-habit.yaml
- tapOn: 'Craving SOS'
- assertVisible: 'Breathe in|Hold|Breathe out'
- tapOn: "I'm ready to finish"
- tapOn: 'Yes'
- scrollUntilVisible:
    element: 'Triggers, 100% of urges passed'
