import HomeLocation from "@/components/HomeLocation/HomeLocation";

export default function Page() {
    return <HomeLocation />;
}
