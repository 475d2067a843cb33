# Storefront, production
apiVersion: apps/v1
kind: Deployment
metadata:
  name: storefront
  labels: &labels
    tier: web
spec:
  replicas: 3
  paused: false
  template:
    spec:
      containers:
        - name: web
          image: "shop:2.4.1"
          ports:
            - containerPort: 80
          livenessProbe:
            httpGet:
              port: 80
          readinessProbe:
            httpGet:
              port: 80
    metadata:
      labels: *labels
  selector:
    matchLabels: *labels
