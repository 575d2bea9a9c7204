version: "2"
run:
  build-tags: [faults]
linters:
  default: standard
  enable: [depguard, errorlint, exhaustive, misspell, nilerr, unconvert, unparam]
  settings:
    exhaustive:
      default-signifies-exhaustive: true
    depguard:
      rules:
        production:
          files: ["**/internal/**", "**/cmd/**", "!$test"]
          deny:
            - pkg: lammah/dev
              desc: production code must not import dev/
        queries:
          files: ["**/internal/api/**", "**/internal/worker/**", "**/internal/service/**"]
          deny:
            - pkg: gorm.io
              desc: queries belong in internal/repository
        handlers:
          files: ["**/internal/api/**", "**/internal/worker/**"]
          deny:
            - pkg: lammah/internal/repository
              desc: handlers call internal/service
        services:
          files: ["**/internal/service/**"]
          deny:
            - pkg: lammah/internal/api
              desc: services do not depend on their callers
            - pkg: lammah/internal/worker
              desc: services do not depend on their callers
        storage:
          files: ["**/internal/repository/**", "**/internal/model/**"]
          deny:
            - pkg: lammah/internal/service
              desc: imports run from service to repository to model
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]
