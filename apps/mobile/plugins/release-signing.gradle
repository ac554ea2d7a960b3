// Expo's template signs releases with a debug key that everyone has, so anyone could publish an "update".
def keySettings = ['SCHOOL_STORE_FILE', 'SCHOOL_STORE_PASSWORD', 'SCHOOL_KEY_ALIAS', 'SCHOOL_KEY_PASSWORD']
def missing = keySettings.findAll { !project.findProperty(it) }
// Android Studio's "Generate Signed App Bundle" brings a key of its own.
def hasStudioKey = project.hasProperty('android.injected.signing.store.file')

if (!missing) {
    def schoolKey = android.signingConfigs.create('school')
    schoolKey.storeFile = project.file(project.property('SCHOOL_STORE_FILE'))
    schoolKey.storePassword = project.property('SCHOOL_STORE_PASSWORD')
    schoolKey.keyAlias = project.property('SCHOOL_KEY_ALIAS')
    schoolKey.keyPassword = project.property('SCHOOL_KEY_PASSWORD')
    android.buildTypes.release.signingConfig = schoolKey
} else if (!hasStudioKey) {
    android.buildTypes.release.signingConfig = null
    gradle.taskGraph.whenReady { graph ->
        if (graph.hasTask(':app:packageRelease') || graph.hasTask(':app:bundleRelease')) {
            throw new GradleException("A release needs the school's own key. Set ${missing.join(', ')} in ~/.gradle/gradle.properties.")
        }
    }
}
