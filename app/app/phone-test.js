import PhoneTest from "@/components/PhoneTest/PhoneTest";

export default function Page() {
    return <PhoneTest />;
}
